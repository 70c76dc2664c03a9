import {
  emailField,
  emailVerificationSchema,
  signInSchema,
} from '../schemas/auth.schema';

it('trims and lowercases an email', () => {
  expect(emailField.parse(' Driver+Van@Example.COM ')).toBe(
    'driver+van@example.com',
  );
});

it.each([
  '',
  'driver',
  'driver@example',
  'driver@example,com',
  'driver@example..com',
  'van 2@example.com',
])('rejects the email %j', email => {
  expect(emailField.safeParse(email).success).toBe(false);
});

it.each(['012345', ' 012 345\n', '012-345'])(
  'reads the code %j as 012345',
  code => {
    expect(emailVerificationSchema.parse({ code })).toEqual({ code: '012345' });
  },
);

it('keeps the spaces of a password', () => {
  const credentials = { email: 'driver@example.com', password: ' two words ' };

  expect(signInSchema.parse(credentials)).toEqual(credentials);
});
