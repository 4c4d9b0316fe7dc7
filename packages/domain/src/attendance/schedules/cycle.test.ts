import { expect, it } from 'vitest';
import { placeInCrews, suggestCrewCount } from './crews';
import { findOverlapErrors, getCycle, listCrewDays } from './cycle';
import { patternPresets } from './patternSchemas';
import { getPresetPattern } from './presets';
import { previewRotation } from './previewRotation';

/** It starts on a Wednesday. */
function createRotation(preset, crewCount?) {
  const cycle = getCycle(getPresetPattern(preset, 'en'));
  return { cycle, startDate: '2027-01-13', crewCount: crewCount ?? suggestCrewCount(cycle) };
}

function formatDays(days) {
  return days.map((template) => template?.name[0] ?? '-').join('');
}

it('aligns a weekly cycle with Monday whatever the start date', () => {
  const days = listCrewDays(createRotation('fourByThree'), 0, '2027-01-13', 7);

  expect(formatDays(days)).toBe('LL---LL');
});

it('starts any other cycle on the start date', () => {
  const days = listCrewDays(createRotation('continuousRotation'), 0, '2027-01-12', 10);

  expect(formatDays(days)).toBe('-MMEENN--M');
});

it('keeps Sunday as the rest day of two crews on a three-week cycle', () => {
  const days = listCrewDays(createRotation('weeklyRotation', 2), 1, '2027-01-11', 7);

  expect(formatDays(days)).toBe('EEEEEE-');
});

it('staffs all three shifts every day with the suggested crews of the 24/7 rotation', () => {
  const rotation = createRotation('continuousRotation');

  const crews = Array.from({ length: rotation.crewCount }, (_, crewIndex) =>
    formatDays(listCrewDays(rotation, crewIndex, '2027-01-13', 8)),
  );

  expect(crews).toEqual(['MMEENN--', 'EENN--MM', 'NN--MMEE', '--MMEENN']);
});

it.each(patternPresets)('has no overlap in the preset %s', (preset) => {
  expect(findOverlapErrors(getPresetPattern(preset, 'es'), 'templateIds')).toEqual({});
});

it.each(patternPresets)('keeps the preset %s within the legal maximum of 2027', (preset) => {
  const weeks = previewRotation(createRotation(preset), '2027-01-13');

  expect(weeks.filter((week) => week.exceedsMaximum || !week.hasRestDay)).toEqual([]);
});

it('previews the overtime of each distinct week once', () => {
  const weeks = previewRotation(createRotation('weeklyRotation'), '2027-01-13');

  // Six shifts of 8 hours against the week's 46, the mixed day's 7.5 and the night's 7.
  expect(weeks.map((week) => week.overtimeMinutes / 60)).toEqual([48 - 46, 6 * 0.5, 6 * 1]);
});

it('previews all eight weeks of an eight-day cycle', () => {
  expect(previewRotation(createRotation('continuousRotation'), '2027-01-13')).toHaveLength(8);
});

it('fills the smallest crews first', () => {
  const placements = placeInCrews([2, 0, 1], ['a', 'b', 'c', 'd']);

  expect(placements.map(({ crewIndex }) => crewIndex)).toEqual([1, 1, 2, 0]);
});
