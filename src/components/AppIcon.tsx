import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../theme/theme';
import { getToneColor, type ContentTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  tone?: ContentTone;
};

/** Decorative: the text or the control around it carries the meaning. */
export function AppIcon({ name, size = 20, tone = 'accent' }: Props) {
  return <Ionicons name={name} size={size} color={getToneColor(usePalette(), tone)} aria-hidden />;
}
