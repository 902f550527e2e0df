import { MAX_NAMES_FOUND, roleNames, type PersonRef } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ChosenRow,
  FieldFrame,
  Icon,
  ItemList,
  ListRow,
  SearchBox,
  Sheet,
  Text,
} from '..';
import type { ProjectValues } from '../../hooks/projects/useProjectForm';
import { usePossibleMembers } from '../../hooks/projects/useProjects';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearch } from '../../hooks/useSearch';

interface SheetProps {
  memberIds: string[];
  onPick(person: PersonRef): void;
  onClose(): void;
}

function MemberSheet({ memberIds, onPick, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const roleName = roleNames[useLanguage()];
  const search = useSearch();
  const list = usePossibleMembers(search.term);
  return (
    <Sheet tall title={t('projects.members.add')} onClose={onClose}>
      <ItemList
        list={list}
        renderItem={person => (
          <ListRow
            label={person.fullName}
            detail={[roleName[person.role], person.programName]
              .filter(Boolean)
              .join(' · ')}
            disabled={memberIds.includes(person.id)}
            trailing={
              <Icon name={memberIds.includes(person.id) ? 'check' : 'add'} />
            }
            onPress={() => {
              onPick(person);
              onClose();
            }}
          />
        )}
        empty={{
          icon: 'person-search',
          title: t(
            list.isSearching ? 'common.noMatches' : 'projects.members.who',
          ),
          message: t('projects.members.searchHint'),
        }}
      >
        <SearchBox {...search} label={t('projects.members.search')} />
        {list.data?.length === MAX_NAMES_FOUND && (
          <Text variant="caption">{t('projects.members.more')}</Text>
        )}
      </ItemList>
    </Sheet>
  );
}

/** `members` names those whom the form starts with. */
export function MembersField({
  control,
  members = [],
}: {
  control: Control<ProjectValues>;
  members?: PersonRef[];
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const [known, setKnown] = useState(members);
  const [isPicking, setPicking] = useState(false);
  const memberIds = field.value ?? [];
  return (
    <FieldFrame
      optional
      label={t('projects.log.fields.memberIds')}
      hint={t('projects.members.hint')}
      error={fieldState.error?.message}
    >
      {memberIds.map(id => (
        <ChosenRow
          key={id}
          name={known.find(person => person.id === id)?.fullName ?? ''}
          onRemove={() => field.onChange(memberIds.filter(each => each !== id))}
        />
      ))}
      <Button
        variant="outline"
        icon="person-add-alt"
        label={t('projects.members.add')}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {isPicking && (
        <MemberSheet
          memberIds={memberIds}
          onClose={() => setPicking(false)}
          onPick={person => {
            setKnown([...known, person]);
            field.onChange([...memberIds, person.id]);
          }}
        />
      )}
    </FieldFrame>
  );
}
