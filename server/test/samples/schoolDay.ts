import {
  about,
  imageOfCaller,
  inFilter,
  inPath,
  nothing,
  ofClass,
  step,
  today,
  unique,
  uploadImage,
  withReason,
  asAdmin,
  type Sample,
  type Sampler,
  type Scene,
} from './scene';

const LESSON = { subject: 'Fiqih', term: '2026/2027 Ganjil' };

const recordDeposit: Sampler = ({ student }) => ({
  body: { studentId: student.id, type: 'ghaib', surah: 114, ayahStart: 1, ayahEnd: 6, grade: 'A' },
});

const addSession: Sampler = ({ student }) => ({
  body: { classGroup: student.classGroup, subject: `Nahwu ${unique()}`, date: today() },
});

const markAttendance: Sampler = async (scene) => {
  const { id } = await step(scene, 'addSession', addSession(scene));
  const { items } = await step(scene, 'getRoster', ofClass(scene));
  return { id, body: { marks: items.map((pupil) => ({ studentId: pupil.id, mark: 'present' })) } };
};

const addSafekeepingItem: Sampler = async (scene) => ({
  body: {
    studentId: scene.student.id,
    description: 'Ponsel',
    photoUrl: await imageOfCaller(asAdmin(scene)),
  },
});

async function imageOfStudent(scene: Scene): Promise<Sample> {
  const item = await addSafekeepingItem(scene);
  await step(scene, 'addSafekeepingItem', item);
  return { id: String(item.body!.photoUrl).split('/').pop() };
}

export const schoolDaySamplers: Record<string, Sampler> = {
  getMemorisation: inPath,
  setBroughtIn: ({ student }) => ({ id: student.id, body: { juz: [29] } }),
  listDeposits: inFilter,
  recordDeposit,
  getDeposit: about('recordDeposit', recordDeposit),
  voidDeposit: about('recordDeposit', recordDeposit, withReason),
  correctDeposit: async (scene) => {
    const { body } = await recordDeposit(scene);
    const { id } = await step(scene, 'recordDeposit', { body });
    return { id, body: { ...body, ...withReason.body, grade: 'B' } };
  },
  getRecitationRecap: inFilter,

  listSessions: nothing,
  addSession,
  getRoll: about('addSession', addSession),
  markAttendance,
  getAttendance: async (scene) => {
    const marking = await markAttendance(scene);
    await step(scene, 'markAttendance', marking);
    return { id: marking.id };
  },
  getAttendanceRecap: inFilter,
  listGrades: inFilter,
  setGrade: ({ student }) => ({ body: { ...LESSON, studentId: student.id, score: 80 } }),
  getGradeSheet: ({ student }) => ({ query: { ...LESSON, classGroup: student.classGroup } }),
  saveGradeSheet: ({ student: { id, classGroup } }) => ({
    body: { ...LESSON, classGroup, scores: [{ studentId: id, score: 90 }] },
  }),
  getDiniyahLabels: nothing,
  getDiniyahReport: inPath,

  listSafekeepingItems: inFilter,
  addSafekeepingItem,
  getSafekeepingItem: about('addSafekeepingItem', addSafekeepingItem),
  returnSafekeepingItem: about('addSafekeepingItem', addSafekeepingItem),

  uploadImage,
  getImage: imageOfStudent,
  getThumbnail: imageOfStudent,
};
