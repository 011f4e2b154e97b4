import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {type ReactElement, useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {selectNightPhase} from '../redux/selectors/alarm';
import {startAccountSync} from '../redux/thunks/account';
import {Alarm} from '../screens/Alarm/Alarm';
import {AlarmReadiness} from '../screens/AlarmReadiness/AlarmReadiness';
import {BedCheck} from '../screens/BedCheck/BedCheck';
import {EmergencyUnlock} from '../screens/EmergencyUnlock/EmergencyUnlock';
import {History} from '../screens/History/History';
import {Home} from '../screens/Home/Home';
import {Legal} from '../screens/Legal/Legal';
import {LockedApps} from '../screens/LockedApps/LockedApps';
import {Onboarding} from '../screens/Onboarding/Onboarding';
import {Paywall} from '../screens/Paywall/Paywall';
import {ScheduleEditor} from '../screens/ScheduleEditor/ScheduleEditor';
import {Schedules} from '../screens/Schedules/Schedules';
import {Settings} from '../screens/Settings/Settings';
import {SignIn} from '../screens/SignIn/SignIn';
import {WindDown} from '../screens/WindDown/WindDown';
import {colors} from '../theme/colors';
import {getRoutesForPhase} from './getRoutesForPhase';
import type {RootStackParamList} from './routes';

const Stack = createStackNavigator<RootStackParamList>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export function AppNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const {display} = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isOnboarded = useAppSelector(state => state.settings.onboarded);
  const phase = useAppSelector(selectNightPhase);
  const [initialState] = useState(() =>
    isOnboarded
      ? {routes: getRoutesForPhase([{name: 'Home'}], phase)}
      : undefined,
  );

  useEffect(() => dispatch(startAccountSync()), [dispatch]);

  // The night's screens follow from state: a full-screen launch carries no notification.
  useEffect(() => {
    const currentRoutes = navigationRef.getRootState()?.routes ?? [];
    const routes = getRoutesForPhase(currentRoutes, phase);
    if (!shallowEqual(routes, currentRoutes)) {
      navigationRef.reset({index: routes.length - 1, routes});
    }
    display.setShowWhenLocked(phase === 'alarm' || phase === 'windDown');
  }, [display, navigationRef, phase]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      initialState={initialState}>
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Schedules" component={Schedules} />
            <Stack.Screen name="ScheduleEditor" component={ScheduleEditor} />
            <Stack.Screen name="LockedApps" component={LockedApps} />
            <Stack.Screen name="EmergencyUnlock" component={EmergencyUnlock} />
            <Stack.Screen name="History" component={History} />
            <Stack.Screen name="Paywall" component={Paywall} />
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="Settings" component={Settings} />
            <Stack.Screen name="AlarmReadiness" component={AlarmReadiness} />
            <Stack.Screen name="Legal" component={Legal} />
            <Stack.Group
              screenOptions={{animation: 'fade', gestureEnabled: false}}>
              <Stack.Screen name="Alarm" component={Alarm} />
              <Stack.Screen name="BedCheck" component={BedCheck} />
              <Stack.Screen name="WindDown" component={WindDown} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={Onboarding}
            options={{animation: 'fade'}}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
