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

export async function twoStrangers(newPhone, options) {
  const ana = await (await newPhone(options)).onboard();
  await giveName(ana, 'Ana', 'her');
  const ben = await (await newPhone({ ...options, phone: 'b' })).onboard();
  await giveName(ben, 'Ben', 'his');
  return { ana, ben };
}

export async function twoFriends(newPhone, options) {
  const { ana, ben } = await twoStrangers(newPhone, options);
  const code = (await createCode(ana)).toLowerCase();
  await enterCode(ben, ` ${code.slice(0, 3)}-${code.slice(3)} `);
  await ben.sees('Now friends with Ana');
  await ben.press('Done');
  await ana.sees('Ben');
  return { ana, ben };
}
