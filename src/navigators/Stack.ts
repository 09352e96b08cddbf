import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootParameters } from './routeParameters';

export const Stack = createNativeStackNavigator<RootParameters>();
