import { expect, it } from 'vitest';
import { findPresetName, getPresetGrant, presetNames } from './presets';

it.each(presetNames)('recognizes the grant of the %s preset', (presetName) => {
  expect(findPresetName(getPresetGrant(presetName))).toBe(presetName);
});

it('does not call a member with approve everywhere an owner', () => {
  expect(findPresetName({ ...getPresetGrant('owner'), isOwner: false })).toBeUndefined();
});
