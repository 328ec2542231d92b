import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { colors, type Tone } from '../../../theme';
import type { Icon } from '../../../types/icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../Rows';
import { Sheet, type SheetProps } from './Sheet';

interface Choice {
  label: string;
  hint?: string;
  icon?: Icon;
  tone?: Tone;
  destructive?: boolean;
  onPress: () => unknown;
}
/** False and null are skipped, so that `canEdit && { … }` can stand in the list. */
export type MenuAction = Choice | false | null | undefined;

export function ActionMenu({ actions, ...sheet }: SheetProps & { actions: readonly MenuAction[] }) {
  const chosen = useRef<Choice>(null);
  function runChosen() {
    const choice = chosen.current;
    chosen.current = null;
    choice?.onPress();
  }
  function choose(choice: Choice) {
    chosen.current = choice;
    sheet.onClose();
    // iOS presents no picker or dialog until the sheet has gone.
    if (Platform.OS !== 'ios') setTimeout(runChosen);
  }
  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      <View>
        {actions.map(
          action =>
            action && (
              <ListRow
                {...action}
                key={action.label}
                title={action.label}
                subtitle={action.hint}
                right={null}
                onPress={() => choose(action)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

interface Props {
  title: string;
  actions: readonly MenuAction[];
  /** Three dots and "More actions" unless given. */
  icon?: Icon;
  label?: string;
  tone?: Tone;
}

/** A button with its menu. */
export function MenuButton({ title, actions, icon = EllipsisVertical, label, tone }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon={icon}
        tone={tone}
        color={tone ? undefined : colors.muted}
        label={label ?? t('more')}
        onPress={() => setOpen(true)}
      />
      <ActionMenu title={title} actions={actions} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
