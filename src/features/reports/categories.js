export const REPORT_CATEGORY_LABELS = {
  safety: 'A young person may be at risk',
  privacy: 'Shares private information',
  inappropriate: 'Offensive or inappropriate',
  spam: 'Spam, or not a real group',
  other: 'Something else',
};

export const isSafetyReport = (report) => report.category === 'safety';
