import type { DeletionEffect } from '@splitstep/shared/api/types';
import { ERASURE_DELAY_DAYS } from '@splitstep/shared/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useDeletionPreview, useRequestDeletion } from '../../hooks/deletion';
import { ClubEffects } from './ClubEffects';
import { DeletionNoticeRow } from './DeletionNoticeRow';

export function RequestDeletion() {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const request = useRequestDeletion();
  const [effectsToConfirm, setEffectsToConfirm] = useState<DeletionEffect[]>();
  const closeConfirmation = () => setEffectsToConfirm(undefined);

  function submitRequest(effects: DeletionEffect[]) {
    request.mutate(effects, {
      onSuccess(result) {
        closeConfirmation();
        showToast({ message: t(`deletion.result.${result}`) });
      },
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.request')}
          disabled={request.disabled || !preview.data}
          onPress={() => setEffectsToConfirm(preview.data)}
        />
      }
    >
      <Section title={t('deletion.steps.title')}>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={t('deletion.steps.requestTitle')}
            subtitle={t('deletion.steps.requestMessage')}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.steps.erasureTitle', { days: ERASURE_DELAY_DAYS })}
            subtitle={t('deletion.steps.erasureMessage')}
          />
          <DeletionNoticeRow />
        </ListCard>
      </Section>
      <QueryView query={preview} compact>
        {(effects) =>
          effects.length === 0 ? (
            <Notice message={t('deletion.noEffects')} />
          ) : (
            effects.map((effect) => <ClubEffects key={effect.club.id} effect={effect} />)
          )
        }
      </QueryView>
      {effectsToConfirm && (
        <ConfirmSheet
          open
          danger
          title={t('deletion.confirm.title')}
          message={t('deletion.confirm.message')}
          confirmLabel={t('deletion.confirm.action')}
          cancelLabel={t('deletion.keepAccount')}
          busy={request.isPending}
          disabled={request.disabled}
          onConfirm={() => submitRequest(effectsToConfirm)}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
