import { join } from 'node:path';

/** A pin further than this from any road gets no route, rather than one from the nearest shore. */
export const SNAP_M = 500;
const LONGEST_TRIP_M = 500_000;

const tripLimits = {
  max_distance: LONGEST_TRIP_M,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

export const graphDir = (mapDir: string): string => join(mapDir, 'graph');

/**
 * Valhalla's settings for a graph in `mapDir`. Its own generator needs Python, and it refuses to
 * start without limits for services that are never called here.
 */
export function engineConfig(mapDir: string): Record<string, Record<string, unknown>> {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDir(mapDir),
      // Each thread of Node's pool has its own cache.
      max_cache_size: 256 * 1024 * 1024,
      use_lru_mem_cache: true,
    },
    loki: {
      actions: ['route', 'locate'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: SNAP_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      bidirectional_astar: {
        hierarchy_limits: {
          max_up_transitions: { 1: 400, 2: 100 },
          expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5_000 },
        },
      },
    },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        geometry: false,
        route: true,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 1 },
    },
    service_limits: {
      // Without this, the exclusions of tolls, ferries and expressways are silently ignored.
      allow_hard_exclusions: true,
      auto: tripLimits,
      motorcycle: tripLimits,
      pedestrian: {
        ...tripLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      isochrone: { ...tripLimits, max_contours: 0, max_time_contour: 0, max_distance_contour: 0 },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      status: { allow_verbose: false },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: LONGEST_TRIP_M,
      max_alternates: 0,
    },
  };
}
