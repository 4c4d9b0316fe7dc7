import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { stages } from '@workforce/domain/recruitment/stages';
import { createMember } from '@workforce/server/test/factories/companies';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openSection } from './interactions';
import { renderSignedInApp } from './renderApp';

/** Launches the app as a new member with `accessLevels`, and opens Recruitment. */
export async function openRecruitment(company, accessLevels = { recruit: 'write' }) {
  const app = await renderSignedInApp(await createMember(company, accessLevels), company);
  await openSection('Recruitment');
  return app;
}

export async function findColumn(stage: string) {
  return within(await screen.findByTestId(`column-${stage}`));
}

/** Scrolls the column of `stage` to the window's left edge, and drags the card to its middle. */
export async function dragCard(candidate, stage: string, finalState = State.END) {
  await screen.findByText(candidate.name);
  const { width } = StyleSheet.flatten(screen.getByTestId(`column-${stage}`).props.style);
  const contentOffset = { x: stages.indexOf(stage) * width, y: 0 };
  const absoluteX = width / 2;

  await act(async () => {
    fireEvent.scroll(screen.getByTestId('board'), { nativeEvent: { contentOffset } });
    fireGestureHandler(getByGestureTestId(`drag-${candidate.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, absoluteX },
      { state: finalState, absoluteX },
    ]);
  });
}
