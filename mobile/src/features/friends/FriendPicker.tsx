import type { Member } from '@splitstep/shared/api/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useDebounced } from '../../hooks/debounced';
import { useMemberSearch } from '../../hooks/members';
import { QueryView } from '../status/QueryView';

interface SelectionProps {
  selectedMembers: Member[];
  maxFriendCount: number;
  /** Members to omit from the results. */
  excludedIds?: string[];
  onChange: (members: Member[]) => void;
}

function MemberRow({
  member,
  selectedMembers,
  maxFriendCount,
  onChange,
}: SelectionProps & { member: Member }) {
  const { t } = useTranslation();
  const otherMembers = selectedMembers.filter(({ id }) => id !== member.id);
  const isSelected = otherMembers.length < selectedMembers.length;
  return (
    <ListRow
      leading={<Avatar name={member.name} size={36} />}
      title={member.name}
      action={
        <Button
          size="small"
          variant={isSelected ? 'primary' : 'tinted'}
          icon={isSelected ? 'checkmark' : undefined}
          label={t(isSelected ? 'together.friends.added' : 'common.add')}
          spokenLabel={t(`together.friends.${isSelected ? 'addedNamed' : 'addNamed'}`, member)}
          disabled={otherMembers.length >= maxFriendCount}
          onPress={() => onChange(isSelected ? otherMembers : [...otherMembers, member])}
        />
      }
    />
  );
}

function MemberSearch(selectionProps: SelectionProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchTerm = useDebounced(text.trim());
  const query = useMemberSearch(searchTerm);
  return (
    <>
      <SearchField label={t('together.friends.search')} value={text} onChangeText={setText} />
      <QueryView query={query} compact>
        {(results) => {
          const members = results.filter(({ id }) => !selectionProps.excludedIds?.includes(id));
          if (members.length === 0) {
            return (
              <EmptyState
                compact
                icon="people-outline"
                title={t(searchTerm ? 'together.friends.noMatch' : 'together.friends.nobody')}
                message={t('errors.guest_not_a_member')}
              />
            );
          }
          return (['recent', 'members'] as const).map((group) => {
            const rows = members.filter(({ recent }) => recent === (group === 'recent'));
            if (rows.length === 0) return null;
            return (
              <Section key={group} title={t(`together.friends.${group}`)}>
                <ListCard>
                  {rows.map((member) => (
                    <MemberRow key={member.id} member={member} {...selectionProps} />
                  ))}
                </ListCard>
              </Section>
            );
          });
        }}
      </QueryView>
    </>
  );
}

export function FriendPicker({
  footer,
  onClose,
  ...selectionProps
}: SelectionProps & { footer: ReactNode; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      open
      tall
      title={t('together.friends.add')}
      subtitle={t('together.friends.selected', {
        taken: selectionProps.selectedMembers.length,
        total: selectionProps.maxFriendCount,
      })}
      footer={footer}
      onClose={onClose}
    >
      <MemberSearch {...selectionProps} />
    </Sheet>
  );
}
