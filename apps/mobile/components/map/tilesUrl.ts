import { API_URL } from '@/services/config';

export const TILES_URL = `${API_URL}/basemap/{z}/{x}/{y}`;
