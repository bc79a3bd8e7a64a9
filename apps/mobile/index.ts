import 'expo-router/entry';

import { beginLaunch } from '@/services/launch.service';

beginLaunch();
