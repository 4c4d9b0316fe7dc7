import { OnboardingScreen } from './OnboardingScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Onboarding: { employeeId: string };
  }
}

export const onboardingScreens = { Onboarding: OnboardingScreen };
