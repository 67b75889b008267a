export * from './geoJson';
export * from './MapFrame';
export * from './mapLayers';
export * from './MarkerSymbol';
export * from './useCameraUpdates';
export * from './useMarkerPose';
export * from './viewport';
