import type { assets as english } from '../en/assets';

export const assets: typeof english = {
  classes: {
    building: 'Building dem',
    agricultural: 'Plantation and ranch',
    mast: 'Mast dem',
    intangible: 'Asset wey hand no fit touch',
    'heavy-transport': 'Plane, ship, rail and pipeline',
    plant: 'Plant and machine',
    'farm-equipment': 'Farm tools and machine',
    furniture: 'Furniture and fitting',
    mining: 'Asset for mining',
    equipment: 'Computer and other equipment',
    vehicle: 'Motor dem',
    software: 'Software',
    other: 'Other big things wey you buy',
    land: 'Land',
    shares: 'Shares for Nigerian company',
  },
};
