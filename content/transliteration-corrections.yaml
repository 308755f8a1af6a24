# Words that the source writes outside its own scheme. An entry replaces every occurrence and
# fails the build when the source no longer contains `from`.
- { from: alif-lam-meem, to: alif-lām-mīm }
- { from: alif-lam-meem-sad, to: alif-lām-mīm-ṣād }
- { from: alif-lam-ra, to: alif-lām-rā }
- { from: alif-lam-meem-ra, to: alif-lām-mīm-rā }
- { from: kaf-ha-ya-ain-sad, to: kāf-hā-yā-‘ayn-ṣād }
- { from: tta-ha, to: ṭā-hā }
- { from: tta-seen-meem, to: ṭā-sīn-mīm }
- { from: tta-seen, to: ṭā-sīn }
- { from: ya-seen, to: yā-sīn }
- { from: sad, to: ṣād }
- { from: hha-meem, to: ḥā-mīm }
- { from: ain-seen-qaf, to: ‘ayn-sīn-qāf }
- { from: qaf, to: qāf }
- { from: noon, to: nūn }
- { from: "sami'un", to: samī‘un }
- { from: alimun, to: ‘alīmun }
- { from: "l-s'mu", to: lismu }
