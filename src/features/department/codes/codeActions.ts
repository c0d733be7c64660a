/** The ways of getting a code to students, besides showing it. */
import { joinLink, type SpaceCode } from '@pinweek/contract';
import { setStringAsync } from 'expo-clipboard';
import { device } from '../../../shared/device';
import { A4 } from '../../../shared/device/media';
import { t } from '../../../shared/i18n';
import { showToast } from '../../../store/toast';
import { formatCode } from './formatCode';
import { posterHtml } from './poster';

export async function copyCode({ code }: SpaceCode): Promise<void> {
  await setStringAsync(code);
  showToast(t('department.codes.copied'));
}

export function shareCode(department: string, { space, code }: SpaceCode): Promise<void> {
  const message = t('department.codes.shareText', {
    department,
    space: t(`common.spaceInFull.${space}`),
    link: joinLink(code),
    code: formatCode(code),
  });
  return device().sharing.shareText(message);
}

export async function printPoster(department: string, spaceCode: SpaceCode): Promise<void> {
  const html = await posterHtml(department, spaceCode);
  await device().printer.print(html, A4);
}
