import type { rosterImportProblems } from '@pondok/core';
import type { Refusals, Words } from '../types';

export const rosterImportWords = {
  'import.title': ['Import students', 'Impor santri'],
  'import.file': ['Excel or CSV file', 'Berkas Excel atau CSV'],
  'import.columns': [
    'It needs columns for NIS, name, gender and class. Other columns are ignored.',
    'Perlu kolom NIS, nama, jenis kelamin, dan kelas. Kolom lain diabaikan.',
  ],
  'import.again': [
    'A known NIS updates that student, which is how classes move up each year. You see the changes before they are saved.',
    'NIS yang sudah ada memperbarui data santri itu, termasuk saat kenaikan kelas. Perubahan ditampilkan sebelum disimpan.',
  ],
  'import.template': ['Download a template', 'Unduh templat'],
  'import.choose': ['Choose a file', 'Pilih berkas'],
  'import.chooseAnother': ['Choose another file', 'Pilih berkas lain'],
  'import.save': ['Save these changes', 'Simpan perubahan ini'],
  'import.notSaved': ['Preview. Nothing is saved yet.', 'Pratinjau. Belum ada yang disimpan.'],
  'import.nothingNew': [
    'Everything in this file is already stored.',
    'Semua isi berkas ini sudah tersimpan.',
  ],
  'import.saved': ['The roster is saved.', 'Daftar santri tersimpan.'],
  'import.new': ['New', 'Baru'],
  'import.changed': ['Changed', 'Berubah'],
  'import.unchanged': ['Unchanged', 'Tetap'],
  'import.unlisted': [
    '{{n}} active students are not in this file, and stay as they are.',
    '{{n}} santri aktif tidak ada di berkas ini dan tidak diubah.',
  ],
  'import.unlisted.one': [
    '1 active student is not in this file, and stays as is.',
    '1 santri aktif tidak ada di berkas ini dan tidak diubah.',
  ],
  'import.errors': [
    '{{n}} errors. Nothing was saved. Correct the file and choose it again.',
    '{{n}} kesalahan. Tidak ada yang disimpan. Perbaiki berkas lalu pilih lagi.',
  ],
  'import.errors.one': [
    '1 error. Nothing was saved. Correct the file and choose it again.',
    '1 kesalahan. Tidak ada yang disimpan. Perbaiki berkas lalu pilih lagi.',
  ],
  'import.row': ['Row {{row}}', 'Baris {{row}}'],
  'import.more': ['and {{n}} more', 'dan {{n}} lainnya'],
  'slips.title': ['Account slips', 'Slip akun'],
  'slips.missing': ['Students without an account', 'Santri yang belum punya akun'],
  'slips.none': ['No student here needs an account', 'Tidak ada santri yang memerlukan akun'],
  'slips.about': [
    'Each gets a sign-in name made from the NIS, and a temporary password, on a slip to print and hand out.',
    'Tiap santri mendapat nama masuk dari NIS dan kata sandi sementara, pada slip untuk dicetak dan dibagikan.',
  ],
  'slips.make': ['Make accounts and slips', 'Buat akun dan slip'],
  'slips.check': [
    'Check that the PDF was saved: once you leave this screen, its passwords cannot be shown again. The slips work after you activate them.',
    'Pastikan PDF sudah tersimpan: setelah layar ini ditutup, kata sandinya tidak dapat dilihat lagi. Slip baru berlaku setelah diaktifkan.',
  ],
  'slips.activate': ['I have the slips: activate', 'Slip sudah ada: aktifkan'],
  'slips.continue': ['Continue activating', 'Lanjutkan pengaktifan'],
  'slips.saveAgain': ['Save the slips again', 'Simpan slip lagi'],
  'slips.progress': [
    '{{n}} of {{total}} accounts are active',
    '{{n}} dari {{total}} akun sudah aktif',
  ],
  'slips.stay': [
    'Keep this screen open until all are active.',
    'Biarkan layar ini terbuka sampai semua aktif.',
  ],
  'slips.handOut': [
    'Hand out the slips, then delete the PDF.',
    'Bagikan slipnya, lalu hapus PDF-nya.',
  ],
  'slips.skipped': [
    'These slips do not work, because accounts changed meanwhile. Throw them away: {{names}}',
    'Slip berikut tidak berlaku karena ada perubahan akun. Buang slip: {{names}}',
  ],
  'slips.leaveTitle': ['Leave before the slips are active?', 'Keluar sebelum slip aktif?'],
  'slips.leaveMessage': ['{{n}} of the slips will not work.', '{{n}} slip tidak akan berlaku.'],
  'slips.leave': ['Leave', 'Tinggalkan'],
} satisfies Words;

export const rosterImportRefusals: Refusals<typeof rosterImportProblems> = {
  roster_too_many_rows: 'Daftar santri paling banyak 20.000 baris',
  roster_too_heavy: 'Isi berkas ini terlalu berat. Salin data santri ke berkas baru',
  roster_wrong_type: 'Ini bukan berkas .xlsx atau .csv yang terbaca. Simpan ulang sebagai .xlsx',
  roster_old_excel: 'Berkas ini .xls atau berkata sandi. Simpan sebagai .xlsx tanpa kata sandi',
  roster_empty: 'Tidak ada santri di berkas ini',
  roster_column_missing: 'Tidak ada kolom dengan judul ini',
  roster_column_twice: 'Ada dua kolom dengan judul ini. Ganti salah satunya',
  roster_open_quote: 'Ada tanda kutip yang tidak ditutup dengan benar',
  roster_nis_twice: 'NIS ini sudah ada di baris sebelumnya',
  roster_nis_rounded:
    'Excel membulatkan angka ini. Ubah format kolom menjadi Teks lalu ketik ulang',
  roster_zeros_lost: 'NIS santri ini tersimpan dengan jumlah nol depan yang berbeda',
  roster_became_date:
    'Excel mengubahnya menjadi tanggal. Ubah format kolom menjadi Teks lalu ketik ulang',
  roster_garbled: 'Ada huruf yang tidak terbaca. Ketik ulang lalu simpan sebagai .xlsx',
  roster_bad_gender: 'Tulis L atau P',
};
