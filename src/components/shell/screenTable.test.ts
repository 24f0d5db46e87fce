import { getHomePath } from './screenTable';

describe('getHomePath', () => {
  it('returns the home screen', () => {
    expect(getHomePath({ screens: ['dashboard', 'catalog'], homeScreen: 'catalog' })).toBe(
      '/catalog',
    );
  });

  it('falls back to the first granted screen', () => {
    expect(getHomePath({ screens: ['activity', 'inventory'], homeScreen: 'dashboard' })).toBe(
      '/inventory',
    );
  });

  it('falls back to Settings when no screen is granted', () => {
    expect(getHomePath({ screens: [], homeScreen: 'dashboard' })).toBe('/settings');
  });
});
