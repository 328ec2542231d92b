import Car from 'lucide-react-native/icons/car';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Mileage: { month?: string } | undefined;
    Vehicles: undefined;
    VehicleForm: { id?: string } | undefined;
    /** `recorded` saves the trip that the GPS has recorded. */
    TripForm: { id?: string; recorded?: 'yes' } | undefined;
  }
}

export const mileageScreens: ScreenArea = {
  screens: {
    Mileage: { path: '/mileage', load: () => import('./MileageScreen') },
    Vehicles: { path: '/mileage/vehicles', load: () => import('./VehiclesScreen') },
    VehicleForm: {
      path: '/mileage/vehicle',
      load: () => import('./VehicleFormScreen'),
      form: true,
      needs: 'write',
    },
    TripForm: {
      path: '/mileage/trip',
      load: () => import('./TripFormScreen'),
      form: true,
      needs: 'write',
    },
  },
  drawer: [{ label: 'mileage:title', icon: Car, link: '/mileage', order: 40 }],
  overview: [
    {
      load: () => import('../../components/mileage/RecordingNotice'),
      order: 0,
      needs: 'write',
      feature: 'mileage',
    },
  ],
};
