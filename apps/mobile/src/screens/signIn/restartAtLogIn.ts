import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackRoutes } from '../../navigation/routes';

type Navigation = Pick<NativeStackNavigationProp<StackRoutes>, 'reset'>;

/** A fresh Log in with the phone filled in. An earlier one may still hold a wrong password. */
export function restartAtLogIn(navigation: Navigation, phone: string): void {
  navigation.reset({
    index: 1,
    routes: [{ name: 'Welcome' }, { name: 'LogIn', params: { phone } }],
  });
}
