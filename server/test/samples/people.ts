import {
  about,
  inPath,
  nothing,
  ofClass,
  step,
  unique,
  type Sample,
  type Sampler,
  type Scene,
} from './scene';

const PASSWORD = 'a-sample-password';

const addUser: Sampler = () => ({
  body: {
    email: `${unique()}@pondok.example`,
    password: PASSWORD,
    role: 'student',
    fullName: 'Akun Uji',
  },
});

export const addStudent: Sampler = () => ({
  body: { nis: unique(), fullName: 'Santri Uji', gender: 'male', classGroup: 'Uji' },
});

async function spareAccount(scene: Scene): Promise<Sample> {
  const { body } = await addUser(scene);
  await step(scene, 'addUser', { body: { ...body, role: scene.caller.role } });
  return { body: { email: body!.email, password: PASSWORD } };
}

async function spareSession(scene: Scene): Promise<{ token: string }> {
  return { token: (await step(scene, 'signIn', spareAccount(scene))).token };
}

async function askingForDeletion(scene: Scene): Promise<Sample> {
  const { token } = await spareSession(scene);
  return { token, id: (await step(scene, 'requestDeletion', {}, token)).id };
}

const withSlips: Sampler = async (scene) => {
  const classGroup = unique();
  await step(scene, 'addStudent', { body: { ...(await addStudent(scene)).body, classGroup } });
  return { body: { slips: (await step(scene, 'draftSlips', { body: { classGroup } })).slips } };
};

export const peopleSamplers: Record<string, Sampler> = {
  getHealth: nothing,
  getApiDescription: nothing,
  setUpSchool: async (scene) => ({
    body: {
      ...(await addUser(scene)).body,
      code: 'not the code',
      name: 'Pondok Uji',
      timezone: 'Asia/Jakarta',
      latitude: null,
      longitude: null,
      highland: false,
    },
  }),
  getSchool: nothing,
  editSchool: () => ({
    body: { highland: false, bankAccounts: [{ bank: 'Bank Uji', number: '1', holder: 'Uji' }] },
  }),

  signIn: spareAccount,
  signOut: spareSession,
  getMe: nothing,
  editMe: () => ({ body: { prayerNotify: true } }),
  changePassword: async (scene) => ({
    ...(await spareSession(scene)),
    body: { current: PASSWORD, next: unique() },
  }),
  listUsers: nothing,
  addUser,
  getUser: about('addUser', addUser),
  editUser: about('addUser', addUser, { body: { fullName: 'Akun Lain' } }),
  resetPassword: about('addUser', addUser),

  requestDeletion: spareSession,
  withdrawDeletion: askingForDeletion,
  previewErasure: about('addUser', addUser),
  eraseUser: async (scene) => ({
    id: (await askingForDeletion(scene)).id,
    body: { eraseStudents: true },
  }),

  listNotifications: nothing,
  getInboxNews: () => ({ query: { after: '0' } }),
  markRead: () => ({ body: {} }),
  getAttention: nothing,

  listStudents: nothing,
  addStudent,
  getStudent: inPath,
  editStudent: ({ student }) => ({ id: student.id, body: { gender: 'male' } }),
  getStudentHome: inPath,
  listClasses: nothing,
  getRoster: ofClass,

  getRosterTemplate: nothing,
  importRoster: () => ({ file: Buffer.from('NIS,Nama,JK,Kelas\nU1,Santri Uji,L,Uji') }),
  countWithoutAccount: nothing,
  draftSlips: () => ({ body: {} }),
  printSlips: withSlips,
  openStudentAccounts: withSlips,
};
