export const vehicleQueryKeys = {
  list: ['vehicles', 'list'],
  stats: (vehicleId: string): string[] => ['vehicles', vehicleId, 'stats'],
  monthlyDistances: (vehicleId: string): string[] => [
    'vehicles',
    vehicleId,
    'monthly-distances',
  ],
  odometerHistory: (vehicleId: string): string[] => [
    'vehicles',
    vehicleId,
    'odometer-history',
  ],
  removal: (vehicleId: string): string[] => ['vehicles', vehicleId, 'removal'],
};
