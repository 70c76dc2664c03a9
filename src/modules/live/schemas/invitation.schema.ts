import { z } from 'zod';

import { emailField } from '../../auth/schemas/auth.schema';

export const invitationSchema = z.object({ email: emailField });
