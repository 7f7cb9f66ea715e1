import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useSelector } from 'react-redux';

import { navigationTheme } from '../globalStyles/libraryThemes';
import { ConfirmProvider } from '../providers/ConfirmProvider';
import { selectProfile } from '../selectors/session';
import { getScreens } from './screens';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const FORM_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

export const RootNavigator = () => {
  const profile = useSelector(selectProfile);
  // A new user or scope remounts every page and dialog, so none keeps what it may no longer show.
  const generation = useSelector(state => state.session.generation);

  return (
    <ConfirmProvider key={generation}>
      <NavigationContainer theme={navigationTheme}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {getScreens(profile).map(({ name, component, isForm }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={isForm ? FORM_OPTIONS : undefined}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>
  );
};
