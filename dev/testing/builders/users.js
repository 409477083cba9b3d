/** @returns {import('@api/generated/schema').ProfileResponse} */
export const buildUser = overrides => ({
  id: 'user-1',
  email: 'lin.mei@example.com',
  name: 'Lin Mei',
  role: 'admin',
  locale: 'en',
  departmentId: null,
  departmentName: null,
  hasPassword: true,
  needsProfile: false,
  company: {id: 'company-1', name: 'Test Co', timezone: 'Asia/Shanghai'},
  ...overrides,
});
