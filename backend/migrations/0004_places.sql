-- The centre of an airport's outline lies on its runway. These override it with the terminal.
INSERT INTO places (name, category, locality, island, lat, lng, is_curated) VALUES
  ('Bauerfield International Airport', 'airport', 'Port Vila', 'Efate', -17.70174, 168.31962, true),
  ('Santo-Pekoa International Airport', 'airport', 'Luganville', 'Espiritu Santo', -15.50823, 167.21927, true);
