import {
  pagesAreReady,
  printedPages,
  printedWords,
  screenReaderDoes,
  shoot,
  staffWithPages,
  tapInGrid,
} from '../testing/steps';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { see, seeNo, tap } from '../../../../dev/testing/app';
import { device } from '../../../shared/device';
import { WHOLE_PHOTO } from '../detection/corners';
import { FOUND_CORNERS } from '../testing/standIns';

describe('the grid', () => {
  test('a deleted page is left out', async () => {
    await staffWithPages('one', 'two', 'three');

    await tapInGrid('Delete page 2');

    await see('2 of 30 pages');
    expect(await printedWords()).toEqual(['one', 'three']);
  });

  test('Undo puts a deleted page back in its place', async () => {
    await staffWithPages('one', 'two', 'three');
    await tapInGrid('Delete page 2');

    await tap('Undo');

    await see('3 of 30 pages');
    expect(await printedWords()).toEqual(['one', 'two', 'three']);
  });

  test('Undo is withdrawn when the camera opens', async () => {
    await staffWithPages('one');
    await tapInGrid('Delete page 1');
    await see('Undo');

    await tap('Add page');

    await see('Scan pages');
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('a dragged page stays where it is dropped', async () => {
    await staffWithPages('one', 'two', 'three');
    const grid = screen.UNSAFE_getByProps({ columns: 2 });

    fireEvent(grid, 'dragEnd', { key: grid.props.data[2].id, toIndex: 0 });

    expect(await printedWords()).toEqual(['three', 'one', 'two']);
  });

  test('a screen reader can move a page', async () => {
    await staffWithPages('one', 'two', 'three');

    await screenReaderDoes('moveLater', 'Adjust page 1');

    expect(await printedWords()).toEqual(['two', 'one', 'three']);
  });

  test('a page that was not found keeps its whole photo', async () => {
    await staffWithPages('one', 'blur');

    expect(await printedPages()).toMatchObject([
      { corners: FOUND_CORNERS },
      { corners: WHOLE_PHOTO },
    ]);
  });

  test('a page that was not found is marked until it has had a look', async () => {
    await staffWithPages('one', 'blur');

    await tapInGrid('Check corners of page 2');
    await tap('Keep page');

    await pagesAreReady();
    await seeNo('Check corners');
  });

  test('a photo that cannot be read is marked, and holds up no other', async () => {
    await staffWithPages('damage', 'two');

    expect(screen.getByLabelText('Retry page 1')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Adjust page 2')).toBeOnTheScreen();
  });
});

describe('adjusting a page', () => {
  async function adjusting(...words) {
    await staffWithPages(...words);
    await tapInGrid('Adjust page 1');
    const layout = { width: 300, height: 400 };
    fireEvent(await screen.findByLabelText('Top left corner'), 'layout', {
      nativeEvent: { layout },
    });
    // Gestures learn of the new size a turn later.
    await nextTurn();
  }

  async function keptPages() {
    await tap('Keep page');
    return printedPages();
  }

  const dragTopLeft = (translationX, translationY) =>
    act(async () => {
      const still = { translationX: 0, translationY: 0 };
      const moved = { translationX, translationY };
      fireGestureHandler(getByGestureTestId('topLeft'), [still, moved]);
    });

  const expectTopLeftAt = (x, y) =>
    expect(screen.getByLabelText('Top left corner')).toHaveAccessibilityValue({
      text: `${x}% from the left, ${y}% from the top`,
    });

  test('a corner follows the finger as far as the edge of the photo', async () => {
    await adjusting('one');

    await dragTopLeft(30, -100);

    const [{ corners }] = await keptPages();
    expect(corners).toEqual([{ x: 0.2, y: 0 }, ...FOUND_CORNERS.slice(1)]);
  });

  test('a corner cannot cross another', async () => {
    await adjusting('one');

    await dragTopLeft(260, 0);

    expectTopLeftAt(10, 10);
  });

  test('a screen reader can move a corner', async () => {
    await adjusting('one');

    await screenReaderDoes('decrement', 'Top left corner');
    await screenReaderDoes('right', 'Top left corner');

    expectTopLeftAt(14, 12);
  });

  test('the corners reset to the whole photo', async () => {
    await adjusting('one');

    await tap('Use the whole photo');

    expectTopLeftAt(0, 0);
  });

  test('the corners go back to the page that was found', async () => {
    await adjusting('one');
    await tap('Use the whole photo');

    await tap('Fit to the page');

    expectTopLeftAt(10, 10);
  });

  test('choosing a finish shows the result', async () => {
    await adjusting('one');

    await tap('Greyscale', 'radio');

    expect(await screen.findByLabelText('The page as it will be posted')).toBeOnTheScreen();
  });

  test('a second edit starts from the original photo, and keeps the first', async () => {
    await adjusting('one');
    await tap('Rotate');
    await tap('Keep page');

    await tapInGrid('Adjust page 1');
    await tap('Original', 'radio');

    expect(await keptPages()).toMatchObject([{ word: 'one', quarterTurns: 1, finish: 'original' }]);
  });

  test('closing asks before edits are lost', async () => {
    await adjusting('one');
    await tap('Rotate');

    await tap('Close');
    await tap('Discard');

    expect(await printedPages()).toMatchObject([{ quarterTurns: 0 }]);
  });

  test('edits that could not be saved stay on the screen', async () => {
    await adjusting('one');
    await tap('Rotate');
    jest.spyOn(device().files, 'write').mockRejectedValueOnce(new Error('No space left.'));

    await tap('Keep page');

    await see(/storage may be full/);
    await screen.findByRole('button', { name: 'Keep page', disabled: false });
    expect(await keptPages()).toMatchObject([{ quarterTurns: 1 }]);
  });

  test("a retake takes the page's place, without its edits", async () => {
    await adjusting('one', 'two');
    await tap('Rotate');

    await tap('Retake');
    await shoot('one again');

    expect(await printedPages()).toMatchObject([
      { word: 'one again', quarterTurns: 0 },
      { word: 'two' },
    ]);
  });
});
