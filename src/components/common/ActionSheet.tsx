import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';
import { TapGuard } from './TapGuard';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: readonly SheetAction[];
  /** Ignores the second tap of a double tap on the control that opened the sheet. */
  hasTapGuard?: boolean;
}

/** A menu. It calls `onClose` before the action, so the action may open another sheet. */
export function ActionSheet({
  actions,
  hasTapGuard,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const Container = hasTapGuard ? TapGuard : Column;

  return (
    <Sheet {...sheetProps}>
      <Container>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              titleColor={action.isDestructive ? 'error' : undefined}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </Container>
    </Sheet>
  );
}
