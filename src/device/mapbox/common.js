// One style serves light and dark, so a kept area works offline in both.
export const STYLE_URL = "mapbox://styles/mapbox/standard";

export const toLngLat = ({ lat, lng }) => [lng, lat];
export const toPlace = ([lng, lat]) => ({ lat, lng });
