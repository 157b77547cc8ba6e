import type { Program } from '@splitstep/shared/api/types';
import { OFFER_HOURS } from '@splitstep/shared/rules/enrollment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatAvailability, formatWithdrawalPolicy } from '../../features/programs/programText';
import { useClub } from '../../hooks/clubs';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { useJoinWaitlist } from '../../hooks/programs';
import { haptics } from '../../utils/haptics';
import { dotted } from '../../utils/text';
import { EnrollSheet } from './EnrollSheet';
import { StatusPanel } from './StatusPanel';
import { WithdrawButton } from './WithdrawButton';

interface ActionProps {
  program: Program;
  /** Opens the pay sheet. `offerId` is the id of the offered enrollment to accept. */
  onCheckout: (offerId?: string) => void;
}

interface CheckoutButtonProps {
  program: Program;
  label: string;
  onPress: () => void;
}

function CheckoutButton({ program, label, onPress }: CheckoutButtonProps) {
  const format = useFormat();
  const isOffline = useIsOffline();
  const policy = formatWithdrawalPolicy(program, useClub().policy, useNow(), format);
  return (
    <>
      {policy && <Notice message={policy} />}
      <Button
        label={dotted(label, program.price > 0 && format.money(program.price))}
        disabled={isOffline || program.status !== 'open'}
        onPress={onPress}
      />
    </>
  );
}

function JoinWaitlistButton({ program, onCheckout }: ActionProps) {
  const { t } = useTranslation();
  const joinWaitlist = useJoinWaitlist();

  function handlePress() {
    joinWaitlist.mutate(
      { id: program.id },
      {
        onSuccess({ checkout }) {
          // The reply has a checkout if a place became free after the program was loaded.
          if (checkout) onCheckout();
          else haptics.success();
        },
      },
    );
  }

  return (
    <>
      <Notice message={t('programs.waitlist.terms', { hours: OFFER_HOURS })} />
      <Button
        label={t('programs.waitlist.join')}
        busy={joinWaitlist.isPending}
        disabled={joinWaitlist.disabled}
        onPress={handlePress}
      />
    </>
  );
}

function EnrollmentActions({ program, onCheckout }: ActionProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { enrollment, title } = program;

  if (enrollment?.status === 'enrolled' && now < program.endsAt) {
    return <StatusPanel tone="primary" icon="checkmark-circle" label={t('programs.enrolled')} />;
  }
  // Each WithdrawButton has a key, so that its open sheet closes when the status changes.
  if (enrollment?.status === 'waitlisted') {
    const label = t('programs.waitlist.position', { position: enrollment.position });
    return (
      <>
        <StatusPanel tone="warning" icon="people" label={label} />
        <WithdrawButton
          key="waitlisted"
          status="waitlisted"
          enrollmentId={enrollment.id}
          programTitle={title}
        />
      </>
    );
  }
  if (enrollment?.status === 'offered') {
    return (
      <>
        <CheckoutButton
          program={program}
          label={t('programs.offer.accept')}
          onPress={() => onCheckout(enrollment.id)}
        />
        <WithdrawButton
          key="offered"
          status="offered"
          enrollmentId={enrollment.id}
          programTitle={title}
        />
      </>
    );
  }
  if (program.status !== 'open') {
    return (
      <StatusPanel tone="neutral" icon="lock-closed" label={formatAvailability(program, now)} />
    );
  }

  const hasHold = enrollment?.status === 'pending';
  if (!hasHold && program.spotsLeft === 0) {
    return <JoinWaitlistButton program={program} onCheckout={onCheckout} />;
  }
  return (
    <CheckoutButton
      program={program}
      label={t(hasHold ? 'programs.finishEnrolling' : 'programs.enroll')}
      onPress={() => onCheckout()}
    />
  );
}

/** Owns the pay sheet, which must stay mounted while paying changes the enrollment's status. */
export function ProgramFooter({ program }: { program: Program }) {
  const [purchase, setPurchase] = useState<{ offerId?: string }>();
  return (
    <>
      <EnrollmentActions program={program} onCheckout={(offerId) => setPurchase({ offerId })} />
      {purchase && (
        <EnrollSheet
          program={program}
          offerId={purchase.offerId}
          onClose={() => setPurchase(undefined)}
        />
      )}
    </>
  );
}
