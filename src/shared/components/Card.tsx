import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '../theme';

/** For a card that can be pressed. */
export const cardStyle: ViewStyle = {
  gap: spacing.small,
  padding: 14,
  borderRadius: radius.card,
  backgroundColor: colors.card,
  boxShadow: shadows.card,
};

const rowsStyle: ViewStyle = { gap: 0, paddingVertical: spacing.small };

export function Card({ style, ...props }: ViewProps) {
  return <View style={[cardStyle, style]} {...props} />;
}

/** For `Row`s, which bring their own padding. */
export function RowsCard({ children }: Pick<ViewProps, 'children'>) {
  return <Card style={rowsStyle}>{children}</Card>;
}
