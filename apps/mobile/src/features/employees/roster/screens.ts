import { RosterScreen } from './RosterScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Roster: undefined;
  }
}

export const rosterScreens = { Roster: RosterScreen };
