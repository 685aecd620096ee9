import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import type { Commute } from '@/api/generated';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { CommuteBlock } from './commute-block';

const COMMUTE: Commute = {
  minutes: 38,
  source: 'estimate',
  walkingMinutes: 9,
  transferCount: 1,
  legs: [
    { mode: 'walk', line: '', minutes: 5 },
    { mode: 'bus', line: '', minutes: 8 },
    { mode: 'tram', line: 'L3', minutes: 14 },
    { mode: 'walk', line: '', minutes: 4 },
  ],
};

async function renderBlock(props: Partial<ComponentProps<typeof CommuteBlock>> = {}) {
  const onPressCampus = jest.fn();
  renderScreen(
    <CommuteBlock
      commute={COMMUTE}
      campusName="UNSW Kensington"
      onPressCampus={onPressCampus}
      {...props}
    />,
  );
  await flushUpdates();
  return { onPressCampus };
}

describe('CommuteBlock', () => {
  it('marks an estimate as approximate', async () => {
    await renderBlock();

    expect(screen.getByText('about 38 min')).toBeOnTheScreen();
    expect(screen.getByText(/^An estimate/)).toBeOnTheScreen();
  });

  it('shows exact minutes from a timetable', async () => {
    await renderBlock({ commute: { ...COMMUTE, source: 'timetable' } });

    expect(screen.getByText('38 min')).toBeOnTheScreen();
    expect(screen.getByText(/^From the official timetable/)).toBeOnTheScreen();
  });

  it('names the mode and line of each ride', async () => {
    await renderBlock();

    expect(screen.getByText('Local bus')).toBeOnTheScreen();
    expect(screen.getByText('Tram L3')).toBeOnTheScreen();
  });

  it('totals walking, waiting and transfers', async () => {
    await renderBlock();

    expect(screen.getByText('9 min walking · 7 min waiting · 1 transfer')).toBeOnTheScreen();
  });

  it('does not describe a walk as public transport', async () => {
    const legs: Commute['legs'] = [{ mode: 'walk', line: '', minutes: 9 }];
    await renderBlock({ commute: { ...COMMUTE, minutes: 9, transferCount: 0, legs } });

    expect(screen.getByText('On foot')).toBeOnTheScreen();
    expect(screen.queryByText(/Public transport|transfer|timetable/)).toBeNull();
  });

  it('opens the campus picker', async () => {
    const { onPressCampus } = await renderBlock();

    fireEvent.press(screen.getByRole('button', { name: /to UNSW Kensington/ }));

    expect(onPressCampus).toHaveBeenCalledTimes(1);
  });

  it('says when the commute is unavailable', async () => {
    await renderBlock({ commute: null });

    expect(screen.getByText('Commute unavailable')).toBeOnTheScreen();
  });

  it('asks for a campus when none is chosen', async () => {
    await renderBlock({ commute: null, campusName: undefined });

    expect(screen.getByRole('button', { name: /Choose your campus/ })).toBeOnTheScreen();
  });

  it('hides the previous journey while another loads', async () => {
    await renderBlock({ isLoading: true });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('about 38 min')).toBeNull();
  });
});
