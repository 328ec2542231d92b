import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { colors } from '../../../theme';
import type { Icon } from '../../../types/icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { boxStyle, Field, fieldStyles, type FieldLook } from './Field';

interface Props extends FieldLook {
  text?: string;
  placeholder?: string;
  error?: string;
  icon?: Icon | null;
  onPress: () => void;
}

/** Looks like a field and opens something to choose from. */
export function PickerBox({
  text,
  placeholder = '',
  icon: Glyph = ChevronDown,
  onPress,
  ...look
}: Props) {
  return (
    <Field {...look}>
      <Tap
        label={`${look.label}: ${text || placeholder}`}
        disabled={look.disabled}
        onPress={onPress}
        style={boxStyle(look)}
      >
        <Text style={[fieldStyles.input, !text && { color: colors.muted }]}>
          {text || placeholder}
        </Text>
        {Glyph && !look.disabled && <Glyph size={18} color={colors.muted} />}
      </Tap>
    </Field>
  );
}
