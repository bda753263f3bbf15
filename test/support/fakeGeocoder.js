const PLACES = [
  { label: "Marienplatz, Munich", lat: 48.13743, lng: 11.57549 },
  { label: "Munich Central Station", lat: 48.14023, lng: 11.55834 },
  { label: "Munich Airport", lat: 48.35367, lng: 11.78606 },
  { label: "Olympic Park, Munich", lat: 48.17311, lng: 11.54661 },
  { label: "Pasing Station, Munich", lat: 48.14985, lng: 11.46149 },
];

export default {
  geocode: async (query) =>
    PLACES.filter(({ label }) =>
      label.toLowerCase().includes(query.toLowerCase()),
    ),
};
