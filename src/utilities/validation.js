// Rules for react-hook-form fields. The lengths match the server's field types.

export const MAX_LENGTHS = { name: 120, shortText: 200, longText: 4000, email: 254 };

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_PATTERN = /^[0-9+() .-]{5,30}$/;

export const requireText = message => ({ validate: text => text.trim() !== '' || message });

export const requireEmail = message => ({
  validate: text => EMAIL_PATTERN.test(text.trim()) || message,
});

export const allowPhone = message => ({
  validate: text => text.trim() === '' || PHONE_PATTERN.test(text.trim()) || message,
});
