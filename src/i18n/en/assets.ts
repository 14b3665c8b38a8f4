export const assets = {
  classes: {
    building: 'Buildings',
    agricultural: 'Plantations and ranches',
    mast: 'Masts',
    intangible: 'Intangible assets',
    'heavy-transport': 'Aircraft, vessels, rail and pipelines',
    plant: 'Plant and machinery',
    'farm-equipment': 'Farm equipment',
    furniture: 'Furniture and fittings',
    mining: 'Mining assets',
    equipment: 'Computers and other equipment',
    vehicle: 'Motor vehicles',
    software: 'Software',
    other: 'Other capital spending',
    land: 'Land',
    shares: 'Shares in Nigerian companies',
  },
};
