import 'expo-router/entry';

import './src/background-task';
