import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

interface RadioRowProps extends RowContent {
  selected: boolean;
  onPress: () => void;
  /** Several rows can be picked at once, so each is a checkbox. */
  multiple?: boolean;
}

export function RadioRow({ selected, multiple, ...row }: RadioRowProps) {
  return (
    <ListRow
      {...row}
      choice={{ role: multiple ? 'checkbox' : 'radio', checked: selected }}
      trailing={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'primary' : 'muted'}
        />
      }
    />
  );
}
