export * from './tables/sync.table';
export * from './tables/track.table';
export * from './tables/trip.table';
export * from './tables/vehicle.table';
export * from './tables/video.table';
