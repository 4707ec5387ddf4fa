export const APPROVAL_WORDS = {
  title: 'Pending approval',
  driver:
    'We are checking your details and your vehicle. You can go online as soon as you are approved, and this screen will change by itself.',
  restaurant:
    'Customers will see your store once it is approved. You can set up the store and its menu while you wait.',
} as const;
