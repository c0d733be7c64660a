import { NOTICE_LIFETIME_DAYS } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '../../shared/components/Text';
import { useDepartment } from '../../shared/hooks/department/useDepartment';
import { colors, tones } from '../../shared/theme';
import { countMembers } from '../../shared/utils/audience';
import { formatWeekday } from '../../shared/utils/dates';
import type { Draft } from '../../store/drafts';

/** "Reaches 212 students · expires in 7 days" */
export function AudienceLine({ draft: { mode, spaces, original } }: { draft: Draft }) {
  const { t } = useTranslation();
  const department = useDepartment().data;

  function audience() {
    if (spaces.length === 0) return t('compose.reach.noSpace');
    if (!department) {
      const names = spaces.map((space) => t(`common.space.${space}`));
      return t('compose.reach.spaces', { spaces: names.join(', ') });
    }
    return t('compose.reach.students', { count: countMembers(department, spaces) });
  }

  const expiry =
    mode === 'edit' && original && !original.unsent
      ? t('compose.reach.stillExpires', { day: formatWeekday(original.expiresAt) })
      : t('compose.reach.expiresIn', { count: NOTICE_LIFETIME_DAYS });

  return (
    <Text
      variant="detail"
      color={spaces.length > 0 ? colors.muted : tones.amber.color}
      centered
      maxFontSizeMultiplier={1.4}
    >
      {`${audience()} · ${expiry}`}
    </Text>
  );
}
