import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme';
import { highlight } from '../../utils/highlight';

interface Props {
  text: string;
  query?: string;
  /** For text that is cut short: starts this few characters before the first match. */
  lead?: number;
}

/** Goes inside a `Text`, whose font it keeps. */
export function Highlighted({ text, query, lead }: Props) {
  if (!query) return text;

  return highlight(text, query, lead).map((run, index) =>
    run.isMatch ? (
      <Text key={index} testID="match" style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: colors.text, backgroundColor: colors.highlight },
});
