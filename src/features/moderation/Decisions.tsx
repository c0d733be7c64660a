import type { ModerationRow } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { hide, keep, restore } from '../../shared/menus/commentCommands';
import { showErrorToast } from '../../store/toast';
import { styles } from './moderation.styles';

const FOR_VISIBLE = [
  { icon: 'check', label: 'moderation.keep', decide: keep },
  { icon: 'hide', label: 'menu.comment.hide', decide: hide },
] as const;

const FOR_HIDDEN = [
  { icon: 'view', label: 'menu.comment.restore', decide: restore },
  { icon: 'hide', label: 'moderation.keepHidden', decide: keep },
] as const;

/** The two answers to a report. Either clears it from the list. */
export function Decisions({ row }: { row: ModerationRow }) {
  const { t } = useTranslation();
  const decisions = row.status === 'hidden' ? FOR_HIDDEN : FOR_VISIBLE;

  return (
    <View style={styles.decisions}>
      <ButtonRow>
        {decisions.map(({ icon, label, decide }) => (
          <Button
            key={label}
            compact
            variant="outline"
            icon={icon}
            label={t(label)}
            aria-label={t('moderation.buttonFor', { button: t(label), name: row.authorName })}
            onPress={() => decide(row).catch(showErrorToast)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
