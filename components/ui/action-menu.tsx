import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Overlay } from './overlay';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  onPress: () => void;
  /** Required only where labels can repeat. */
  key?: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A menu that is open while it is mounted. It calls `onClose` before the chosen action. */
export function ActionMenu({ title, subtitle, actions, onClose }: ActionMenuProps) {
  return (
    <Overlay onRequestClose={onClose}>
      <Sheet title={title} subtitle={subtitle} onClose={onClose}>
        <View>
          {actions.map(({ key, label, description, isSelected, onPress, ...rowProps }) => (
            <ListRow
              key={key ?? label}
              {...rowProps}
              title={label}
              subtitle={description}
              isSelected={isSelected}
              trailing={isSelected && <Icon name="check" color="primary" />}
              hasChevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </Overlay>
  );
}
