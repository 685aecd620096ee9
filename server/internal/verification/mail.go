package verification

import (
	"fmt"

	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

type mailText struct {
	subject string
	// introduction precedes the code, and warning follows it.
	introduction string
	warning      string
}

var codeMailTexts = map[model.Language]mailText{
	"en": {
		"Your Verandah code",
		"Enter this code in Verandah to verify your student email:",
		"It expires in 10 minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.",
	},
	"zh": {
		"你的 Verandah 验证码",
		"请在 Verandah 中输入以下验证码，以验证你的学生邮箱：",
		"验证码 10 分钟内有效，请勿告诉任何人。如非本人操作，请忽略此邮件。",
	},
	"hi": {
		"आपका Verandah कोड",
		"अपना छात्र ईमेल सत्यापित करने के लिए Verandah में यह कोड डालें:",
		"यह 10 मिनट तक मान्य है। इसे किसी के साथ साझा न करें। अगर आपने यह कोड नहीं माँगा, तो इस ईमेल को अनदेखा करें।",
	},
	"ne": {
		"तपाईंको Verandah कोड",
		"आफ्नो विद्यार्थी इमेल प्रमाणित गर्न Verandah मा यो कोड हाल्नुहोस्:",
		"यो 10 मिनेटसम्म मान्य हुन्छ। यो कोड कसैलाई नदिनुहोस्। तपाईंले मागेको होइन भने यो इमेल बेवास्ता गर्नुहोस्।",
	},
	"es": {
		"Tu código de Verandah",
		"Ingresa este código en Verandah para verificar tu correo de estudiante:",
		"Vence en 10 minutos. No lo compartas con nadie. Si no lo pediste, puedes ignorar este correo.",
	},
	"vi": {
		"Mã Verandah của bạn",
		"Nhập mã này vào Verandah để xác minh email sinh viên của bạn:",
		"Mã hết hạn sau 10 phút. Đừng chia sẻ mã với bất kỳ ai. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.",
	},
	"ko": {
		"Verandah 인증번호",
		"학생 이메일을 인증하려면 Verandah에 아래 인증번호를 입력하세요.",
		"인증번호는 10분 후 만료돼요. 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시하셔도 돼요.",
	},
	"pt": {
		"Seu código do Verandah",
		"Digite este código no Verandah para verificar seu e-mail de estudante:",
		"Ele expira em 10 minutos. Não o compartilhe com ninguém. Se você não pediu o código, ignore este e-mail.",
	},
	"th": {
		"รหัส Verandah ของคุณ",
		"กรอกรหัสนี้ใน Verandah เพื่อยืนยันอีเมลนักศึกษาของคุณ:",
		"รหัสจะหมดอายุใน 10 นาที อย่าบอกรหัสนี้กับใคร หากคุณไม่ได้ขอรหัส โปรดเพิกเฉยต่ออีเมลนี้",
	},
	"id": {
		"Kode Verandah kamu",
		"Masukkan kode ini di Verandah untuk memverifikasi email mahasiswamu:",
		"Kode berlaku 10 menit. Jangan bagikan kepada siapa pun. Jika kamu tidak memintanya, abaikan email ini.",
	},
}

func newCodeMail(email, code string, language model.Language) notification.Mail {
	text := codeMailTexts[language]
	return notification.Mail{To: email, Subject: text.subject, Body: fmt.Sprintf("%s\n\n%s\n\n%s\n", text.introduction, code, text.warning)}
}
