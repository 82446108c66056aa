import { useState, type ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface MenuAction extends Omit<SheetAction, 'onPress'> {
  onPress?: () => void;
  /** Delays `onPress` until the golfer has confirmed. */
  confirmation?: Confirmation;
  /** For an action that continues in a sheet of its own. */
  renderSheet?: (onClose: () => void) => ReactElement;
}

interface MenuButtonProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/** An icon button that opens an `ActionSheet`, and then the sheet of the selected action. */
export function MenuButton({
  label,
  icon = 'dots-horizontal',
  color = 'onSurfaceVariant',
  actions,
  ...sheetProps
}: MenuButtonProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);
  const clearSelection = (): void => setSelectedAction(null);

  function selectAction(action: MenuAction): void {
    if (action.confirmation || action.renderSheet) setSelectedAction(action);
    else action.onPress?.();
  }

  return (
    <>
      <IconButton icon={icon} label={label} color={color} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          {...sheetProps}
          actions={actions.map((action) => ({ ...action, onPress: () => selectAction(action) }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {selectedAction?.confirmation && (
        <ConfirmSheet
          {...selectedAction.confirmation}
          isDestructive={selectedAction.isDestructive}
          onConfirm={() => selectedAction.onPress?.()}
          onClose={clearSelection}
        />
      )}
      {selectedAction?.renderSheet?.(clearSelection)}
    </>
  );
}
