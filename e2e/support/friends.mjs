export async function giveName(phone, name, pronoun = 'their') {
  await phone.openTab('Friends');
  await phone.control('textbox', 'First name').fill(name);
  await phone.press(pronoun, 'radio');
  await phone.press('Save name');
}

export async function createCode(phone) {
  await phone.press('Create code');
  const code = await phone.control('img', /^Your code/).textContent();
  await phone.press('Back');
  return code;
}

export async function enterCode(phone, code) {
  await phone.press('Enter code');
  await phone.control('textbox', 'Invite code').fill(code);
  await phone.press('Add friend');
}
