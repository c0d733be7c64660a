/** What a reader does on the board, in a notice and in Search. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { socketOpened } from '../../src/shared/api/socket';
import { queryClient } from '../../src/shared/api/queryClient';
import { cachedFilePath, readSavedNotice } from '../../src/shared/offline/cache';
import * as noticeService from '../../src/shared/services/notices';
import { openAppAs, tap, type, type Person } from './app';

export const fetchesEnded = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Resolves once the socket is open and its refetch is over, so that what follows comes as events. */
export async function openLiveAppAs(person: Person) {
  const opened = jest.fn();
  const stopListening = socketOpened.listen(opened);
  await openAppAs(person);
  await waitFor(() => expect(opened).toHaveBeenCalled());
  stopListening();
  await fetchesEnded();
}

export async function openNotice({ title }) {
  fireEvent.press(await screen.findByText(title));
  await screen.findByRole('heading', { name: title });
}

export const goBack = () => tap('Back');

/** Opens a notice, stays until it and its file are on the phone, and returns to the board. */
export async function readNotice(notice) {
  await openNotice(notice);
  await fetchesEnded();
  expect(await readSavedNotice(notice.id)).not.toBeNull();
  await cachedFilePath(notice);
  await goBack();
}

export async function searchFor(query: string) {
  await tap('Search', 'tab');
  await type('Search notices', query);
}

export const noticeList = () => screen.getByTestId('notice-list');

/** Every title in the list, also those too far down to be mounted. */
export const listedTitles = () => noticeList().props.data.map(({ title }) => title);

export const expectListed = (titles: string[]) =>
  waitFor(() => expect(listedTitles()).toEqual(titles));

export const pullToRefresh = () =>
  act(async () => noticeList().props.refreshControl.props.onRefresh());

/** From now on the server answers this call as usual, but its replies wait for `release`. */
export function holdReplies(call: 'fetchNotices' | 'fetchNotice') {
  const send = noticeService[call];
  const answered = jest.fn();
  let release;
  const released = new Promise((resolve) => (release = resolve));

  jest.spyOn(noticeService, call).mockImplementation(async (input) => {
    const reply = await send(input);
    answered();
    await released;
    return reply;
  });
  return { release, untilAnswered: () => waitFor(() => expect(answered).toHaveBeenCalled()) };
}
