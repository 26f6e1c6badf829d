import prompt from '@inquirer/password';

export async function askPassword(): Promise<string> {
  const given = process.env.WORKFORCE_ADMIN_PASSWORD;
  if (given !== undefined) return given;
  if (!process.stdin.isTTY)
    throw new Error('Set WORKFORCE_ADMIN_PASSWORD, or run this in a terminal to be asked.');
  const typed = await prompt({ message: 'Password:', mask: true });
  if ((await prompt({ message: 'The same again:', mask: true })) !== typed)
    throw new Error('The two passwords differ.');
  return typed;
}
