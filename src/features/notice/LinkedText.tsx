import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../shared/components/Text';
import { colors } from '../../shared/theme';
import { showToast } from '../../store/toast';
import { splitAtLinks } from './links';
import { styles } from './notice.styles';

export function LinkedText({ text }: { text: string }) {
  const { t } = useTranslation();
  const runs = useMemo(() => splitAtLinks(text), [text]);
  const open = (href: string) => openURL(href).catch(() => showToast(t('notice.linkFailed')));

  return (
    <Text selectable>
      {runs.map(({ text: run, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            color={colors.link}
            onPress={() => open(href)}
            style={styles.link}
          >
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Text>
  );
}
