import { fireEvent, screen } from '@testing-library/react-native';

import { buildTimetableBlock } from '../../../test/builders/timetable';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pickDate,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
} from '../../../test/userActions';
import { HOUR_HEIGHT } from '../gridMetrics';

// The default clock is Monday 09:41.
async function renderTimetable(timetableBlocks, view = 'week') {
  const path = `/life/timetable?view=${view}`;
  const { readStoredRecords } = await renderApp({ path, records: { timetableBlocks } });
  return { readBlocks: async () => (await readStoredRecords()).timetableBlocks };
}

async function pressSlot(weekdayIndex, hour) {
  const column = screen.getByTestId(`slots-${weekdayIndex}`);
  fireEvent(column, 'pressIn', { nativeEvent: { locationY: (hour + 0.5) * HOUR_HEIGHT } });
  await pressElement(column);
}

describe('adding a block', () => {
  test('starts from the tapped slot', async () => {
    const { readBlocks } = await renderTimetable([]);

    await pressSlot(2, 14);
    await fillField('Title', 'Spanish');
    await pressRadio('Amber');
    await pressButton('Save block');

    expect(await readBlocks()).toEqual([
      {
        id: expect.any(String),
        day: 2,
        start: '14:00',
        end: '15:00',
        title: 'Spanish',
        color: 'amber',
      },
    ]);
  });

  test('ends at 24:00 in the last slot', async () => {
    const { readBlocks } = await renderTimetable([]);

    await pressSlot(6, 23);
    await fillField('Title', 'Read');
    await pressButton('Save block');

    expect(await readBlocks()).toMatchObject([{ start: '23:00', end: '24:00' }]);
  });

  test.each(['10:00', '09:30'])('rejects the end %s for a start at 10:00', async (end) => {
    const { readBlocks } = await renderTimetable([]);

    await pressButton('Add a block');
    await fillField('Title', 'Office');
    await pickDate('End', end);
    await pressButton('Save block');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(await readBlocks()).toEqual([]);
  });

  test('moves the suggested end with the start', async () => {
    await renderTimetable([]);
    await pressButton('Add a block');

    await pickDate('Start', '18:15');

    expect(screen.getByRole('button', { name: 'End, 19:15' })).toBeOnTheScreen();
  });

  test('keeps a picked end when the start changes', async () => {
    await renderTimetable([]);
    await pressButton('Add a block');
    await pickDate('End', '17:00');

    await pickDate('Start', '08:00');

    expect(screen.getByRole('button', { name: 'End, 17:00' })).toBeOnTheScreen();
  });

  test('copies it to further days', async () => {
    const { readBlocks } = await renderTimetable([]);

    await pressButton('Add a block');
    await fillField('Title', 'Office');
    await pressButton('More options');
    await pressElement(screen.getByRole('checkbox', { name: 'Wed' }));
    await pressElement(screen.getByRole('checkbox', { name: 'Fri' }));
    await pressButton('Save block');

    expect((await readBlocks()).map(({ day }) => day)).toEqual([0, 2, 4]);
  });
});

describe('editing a block', () => {
  test('moves it to another day', async () => {
    await renderTimetable([buildTimetableBlock()]);

    await pressButton('Office, Monday, 09:00 to 12:00');
    await pressRadio('Thu');
    await pressButton('Save block');

    expect(
      screen.getByRole('button', { name: 'Office, Thursday, 09:00 to 12:00' }),
    ).toBeOnTheScreen();
  });

  test('keeps an imported color and an end at 24:00', async () => {
    const block = buildTimetableBlock({ color: '#FF0000', end: '24:00' });
    const { readBlocks } = await renderTimetable([block]);

    await pressButton(/^Office/);
    await fillField('Title', 'Studio');
    await pressButton('Save block');

    expect(await readBlocks()).toEqual([{ ...block, title: 'Studio' }]);
  });

  test('restores it on Undo after a deletion', async () => {
    const { readBlocks } = await renderTimetable([buildTimetableBlock()]);
    await pressButton(/^Office/);
    await pressButton('Delete block');
    expect(await readBlocks()).toEqual([]);

    await pressButton('Undo');

    expect(await readBlocks()).toEqual([buildTimetableBlock()]);
  });
});

describe('Day view', () => {
  test('marks the block that is on now', async () => {
    await renderTimetable([buildTimetableBlock()], 'day');

    expect(screen.getByTestId('block-office')).toHaveTextContent(/On now/);
  });

  test('opens from a weekday of the grid', async () => {
    await renderTimetable([buildTimetableBlock({ day: 3 })]);

    await pressButton('Thursday');

    expect(screen.getByText('09:00 to 12:00')).toBeOnTheScreen();
  });

  test('adds a block in a free period', async () => {
    const { readBlocks } = await renderTimetable([buildTimetableBlock()], 'day');

    await pressButton(/^Free 12:00 to 24:00/);
    await fillField('Title', 'Lunch');
    await pressButton('Save block');

    expect((await readBlocks())[1]).toMatchObject({ day: 0, start: '12:00', end: '13:00' });
  });

  test('offers to plan an empty day', async () => {
    await renderTimetable([], 'day');

    await pressTab('Sunday');
    await pressButton('Plan this day');

    expect(screen.getByRole('radio', { name: 'Sun' })).toBeChecked();
  });
});
