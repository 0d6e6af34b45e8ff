import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/shared/navigation/routes';

/** Screens that hold what the user has typed or picked. */
export const FORMS = ['CheckIn', 'NoteEditor'];
const WITHOUT_ADDRESS = [...FORMS, 'ReminderEditor', 'Import'];

export const linkingFrom = (home: 'Welcome' | 'Tabs'): LinkingOptions<Routes> => ({
  prefixes: ['foodhungerdiary://'],
  config: {
    initialRouteName: home,
    screens: {
      Welcome: 'welcome',
      Onboarding: 'onboarding',
      Tabs: {
        screens: {
          Today: '',
          Notes: 'notes',
          Calendar: 'calendar',
          Insights: 'insights',
          Settings: 'settings',
        },
      },
      CheckIn: 'check-in',
      NoteEditor: 'notes/new',
      MealDetail: 'meal/:month/:id',
      DayView: 'day/:day',
      Plans: 'plans',
      Fasting: 'settings/fasting',
      WaterSettings: 'settings/water',
      Reminders: 'settings/reminders',
      TestStore: 'settings/test-store',
      DeleteAccount: 'settings/delete-account',
      Legal: 'legal/:page',
    },
  },
  // A reload then lands beneath the form, where its draft is offered.
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => !WITHOUT_ADDRESS.includes(name));
    return getPathFromState({ routes, index: routes.length - 1 } as typeof state, options);
  },
});
