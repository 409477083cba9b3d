import {ROUTES} from '@navigation/routeNames';
import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {selectEntryScreens} from './screens';

const getFirstRoute = user =>
  selectEntryScreens(createTestStore({user}).getState())?.[0].name;

test('starts at Sign in without a session', () => {
  expect(getFirstRoute(null)).toBe(ROUTES.signIn);
});

test.each([
  [{role: 'admin', company: null, needsProfile: true}, ROUTES.createCompany],
  [
    {role: 'employee', company: null, needsProfile: true},
    ROUTES.awaitInvitation,
  ],
  [{role: 'admin', needsProfile: true}, ROUTES.completeProfile],
])('a user with %j starts at %s', (overrides, expectedRoute) => {
  expect(getFirstRoute(buildUser(overrides))).toBe(expectedRoute);
});

test('a user with a company and a name has no entry screen', () => {
  expect(getFirstRoute(buildUser())).toBeUndefined();
});
