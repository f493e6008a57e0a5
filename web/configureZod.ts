import { config } from 'zod';

// The server's content security policy forbids eval, which zod otherwise tries as it builds a schema.
config({ jitless: true });
