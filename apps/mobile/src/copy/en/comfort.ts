export const comfort = {
  metric: {
    temp: 'Temperature',
    humidity: 'Humidity',
    aqi: 'Air quality',
    co2: 'CO₂',
    pm25: 'PM2.5',
  },
  aspect: { temp: 'Temperature', humidity: 'Humidity', air: 'Air' },
  level: {
    cold: 'Cold',
    comfortable: 'Comfortable',
    warm: 'Warm',
    dry: 'Dry',
    humid: 'Humid',
    good: 'Good',
    moderate: 'Moderate',
    poor: 'Poor',
  },
};
